import { useWindowDimensions } from 'react-native';
import { column } from '../../theme/layout';

/** How many tiles fit across the page. Large text needs wider tiles, and so gets fewer. */
export function useColumns(leastTileWidth: number): number {
  const { width, fontScale } = useWindowDimensions();
  const pageWidth = Math.min(width, Number(column.maxWidth));
  return Math.max(1, Math.floor(pageWidth / (leastTileWidth * Math.max(1, fontScale))));
}
