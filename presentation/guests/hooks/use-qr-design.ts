import { skipToken, useQuery } from "@tanstack/react-query";
import { z } from "zod";
import type { QrSettings } from "@/core/guests/models/qr-settings.model";
import { useImageUrl } from "@/presentation/shared/hooks/use-restaurant";
import type { QrDesign } from "../lib/qr-design";

async function fetchDataUri(url: string): Promise<string> {
  const response = await fetch(url);
  if (!response.ok) throw new Error(`GET ${url} failed with HTTP status ${response.status}`);
  const base64 = z.util.uint8ArrayToBase64(new Uint8Array(await response.arrayBuffer()));
  return `data:${response.headers.get("Content-Type")};base64,${base64}`;
}

/** `isLogoLoading` stays true until the download succeeds. It is retried while the screen is open. */
export function useQrDesign({ foreground, background, logoImageId }: QrSettings): {
  design: QrDesign;
  isLogoLoading: boolean;
} {
  const logoUrl = useImageUrl(logoImageId);
  const { data: logoUri } = useQuery({
    queryKey: ["qrLogo", logoUrl],
    queryFn: logoUrl ? () => fetchDataUri(logoUrl) : skipToken,
    staleTime: Infinity,
    retry: true,
  });
  return { design: { foreground, background, logoUri }, isLogoLoading: logoUrl !== null && !logoUri };
}
