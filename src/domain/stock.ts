export type StockLevel = 'normal' | 'low' | 'negative';

interface Stock {
  stockMicro: number;
  lowThresholdMicro: number;
  archived: boolean;
}

/** A negative stock also counts as low. An archived chemical is never flagged. */
export function getStockLevel({ stockMicro, lowThresholdMicro, archived }: Stock): StockLevel {
  if (archived || stockMicro > lowThresholdMicro) return 'normal';
  return stockMicro < 0 ? 'negative' : 'low';
}
