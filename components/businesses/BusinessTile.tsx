import type { ReactElement } from 'react';
import { IconTile } from '@/components/ui/IconTile';
import { VOUCHER_COLORS } from '@/constants/tokens';

const { teal, red, indigo, magenta, blue, green } = VOUCHER_COLORS;
const TILE_COLORS = [teal, red, indigo, magenta, blue, green];

/** The color comes from the random end of the id, so a business has the same one on every phone. */
export function BusinessTile({
  businessId,
  isLarge,
}: {
  businessId: string;
  isLarge?: boolean;
}): ReactElement {
  const colorIndex = parseInt(businessId.slice(-4), 16) % TILE_COLORS.length;
  return <IconTile name="storefront-outline" backgroundColor={TILE_COLORS[colorIndex]} isLarge={isLarge} />;
}
