export const formatHeardText = (heardText: string): string => `Heard “${heardText}”`
