import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { formatCount } from '../../../../functions/domain/text.js';
import { ActionSheet } from '../../../components/common/ActionSheet.js';
import { ListCard } from '../../../components/common/Card.js';
import { PressableArea } from '../../../components/common/PressableArea.js';
import { FloorplanThumbnail } from '../../../components/properties/FloorplanThumbnail.js';
import { useDraftItems } from '../../../hooks/properties/useDraftItems.js';
import { useItemUpload } from '../../../hooks/properties/useItemUpload.js';
import { spacing } from '../../../theme/index.js';
import { formatFileSize } from '../../../utils/fileSize.js';
import { FloorplanNameSheet } from './FloorplanNameSheet.js';
import { listMoveActions, useItemSheet } from './itemSheets.js';
import { MediaRow } from './MediaRow.js';
import { MediaSection } from './MediaSection.js';

function FloorplanRow({ floorplan, onView, onRename, onOpenMenu, onRemove }) {
  const upload = useItemUpload(floorplan);
  const pageText = upload.pageCount ? `${formatCount(upload.pageCount, 'page')} · ` : '';

  return (
    <MediaRow
      label={floorplan.name}
      leading={
        <PressableArea
          aria-label={`View ${floorplan.name}`}
          onPress={onView}
          style={styles.thumbnail}
        >
          <FloorplanThumbnail floorplan={floorplan} />
        </PressableArea>
      }
      title={{ text: floorplan.name, label: `Rename ${floorplan.name}`, onPress: onRename }}
      detail={pageText + formatFileSize(floorplan.sizeBytes)}
      upload={upload}
      onOpenMenu={onOpenMenu}
      onRemove={onRemove}
    />
  );
}

export function FloorplanSection({ draft, importState }) {
  const navigation = useNavigation();
  const editor = useDraftItems(draft, 'floorplan');
  const menu = useItemSheet();
  const nameSheet = useItemSheet();

  const menuActions = [
    { label: 'Rename', icon: 'pencil-outline', onPress: () => nameSheet.open(menu.item) },
    ...listMoveActions(editor, menu),
    {
      label: 'Remove floorplan',
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: () => editor.removeItem(menu.item, menu.index),
    },
  ];

  return (
    <>
      <MediaSection kind="floorplan" editor={editor} importState={importState}>
        <ListCard>
          {editor.items.map((floorplan, index) => (
            <FloorplanRow
              key={floorplan.id}
              floorplan={floorplan}
              onView={() =>
                navigation.navigate('DocumentViewer', {
                  title: draft.values.title,
                  file: floorplan,
                })
              }
              onRename={() => nameSheet.open(floorplan)}
              onOpenMenu={() => menu.open(floorplan, index)}
              onRemove={() => editor.removeItem(floorplan, index)}
            />
          ))}
        </ListCard>
      </MediaSection>
      <ActionSheet
        isVisible={menu.isVisible}
        title={menu.item?.name}
        actions={menuActions}
        onClose={menu.close}
      />
      {nameSheet.isVisible && (
        <FloorplanNameSheet
          floorplan={nameSheet.item}
          onRename={(name) => editor.changeItem(nameSheet.item, { name })}
          onClose={nameSheet.close}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  thumbnail: { marginLeft: spacing.md, marginVertical: spacing.sm },
});
