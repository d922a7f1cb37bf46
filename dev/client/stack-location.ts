import { DEFAULT_PORTS, getStackPorts } from "../stack-address";
import { getAppUrl } from "./app-url";

const appUrl = getAppUrl();

export const stackHost = appUrl.hostname === "localhost" ? "127.0.0.1" : appUrl.hostname;
export const stackPorts = getStackPorts(Number(appUrl.port) - DEFAULT_PORTS.app);
export const devServerUrl = `http://${stackHost}:${stackPorts.devServer}`;
