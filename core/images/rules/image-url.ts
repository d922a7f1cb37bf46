export function getImageUrl(functionsUrl: string, restaurantId: string, imageId: string): string {
  return `${functionsUrl}/images/${restaurantId}/${imageId}`;
}
