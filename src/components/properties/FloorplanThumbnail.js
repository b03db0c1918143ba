import { StyleSheet } from 'react-native';
import { colors, radii } from '../../theme/index.js';
import { FloorplanPreview } from '../media/FloorplanPreview.js';

export const FLOORPLAN_THUMBNAIL_SIZE = 52;

/** `floorplan` is a media record or a draft item. */
export function FloorplanThumbnail({ floorplan: { storageKey, localFile } }) {
  return (
    <FloorplanPreview storageKey={storageKey} localFile={localFile} style={styles.thumbnail} />
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: FLOORPLAN_THUMBNAIL_SIZE,
    height: FLOORPLAN_THUMBNAIL_SIZE,
    borderRadius: radii.small,
    borderWidth: 1,
    borderColor: colors.cardBorder,
  },
});
