/** Mumbai. */
export const DEFAULT_FUNCTIONS_REGION = "asia-south1";
