/** The local billing issues tokens with this prefix, and the local verifier confirms no others. */
export const LOCAL_PURCHASE_TOKEN_PREFIX = "local-purchase-";
