/** A domain may import only the domains before it. */
const DOMAIN_ORDER = [
  "common",
  "auth",
  "images",
  "restaurant",
  "tables",
  "staff",
  "menu",
  "voice",
  "offers",
  "orders",
  "kitchen",
  "payments",
  "adjustments",
  "reservations",
  "guests",
  "delivery",
  "ledger",
  "registry",
  "sync",
];

function forbidImport(name, from, to) {
  return { name, severity: "error", from, to };
}

module.exports = {
  forbidden: [
    forbidImport(
      "no-circular-imports",
      {},
      { circular: true, viaOnly: { dependencyTypesNot: ["type-only"] } },
    ),
    forbidImport("no-dev-or-test-in-product", { pathNot: "^(dev|test)/" }, { path: "^(dev|test)/" }),
    forbidImport("no-test-in-dev", { path: "^dev/" }, { path: "^test/" }),
    forbidImport("no-imports-of-routes", { pathNot: "^(app|test)/" }, { path: "^app/" }),
    forbidImport(
      "no-functions-in-app",
      { path: "^(app|presentation|helpers|core)/" },
      { path: "^functions/" },
    ),
    forbidImport("no-presentation-in-helpers", { path: "^helpers/" }, { path: "^presentation/" }),
    forbidImport(
      "no-device-code-in-core",
      { path: "^(core|functions)/" },
      { path: "^(presentation|helpers)/" },
    ),
    forbidImport("no-sync-in-functions", { path: "^functions/" }, { path: "^core/sync/" }),
    forbidImport(
      "domains-are-pure",
      { path: "^core/", pathNot: "^core/sync/" },
      { path: "node_modules/@?(react|expo|firebase)" },
    ),
    ...DOMAIN_ORDER.slice(0, -1).map((domain, index) =>
      forbidImport(
        `domain-order-${domain}`,
        { path: `^core/${domain}/` },
        { path: `^core/(${DOMAIN_ORDER.slice(index + 1).join("|")})/` },
      ),
    ),
  ],
  options: {
    doNotFollow: { path: "node_modules" },
    exclude: { path: "^(dev/|test/bench/baseline/|)(dist|tmp|\\.cache|\\.expo)/" },
    tsConfig: { fileName: "tsconfig.json" },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ["exports"],
      conditionNames: ["import", "require", "node", "default"],
    },
  },
};
