import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { HistoryList } from '../../components/messages/HistoryList.js';
import { useComments } from '../../hooks/notes/useComments.js';
import { CommentComposer } from './CommentComposer.js';
import { CommentRow } from './CommentRow.js';
import { PanelMessage, PanelQueryState } from './PanelState.js';

export function CommentsTab({ viewing }) {
  const history = useComments(viewing.id);
  const listRef = useRef(null);

  return (
    <>
      <View style={styles.comments}>
        <PanelQueryState query={history}>
          {(comments) =>
            comments.length === 0 ? (
              <PanelMessage
                icon="comment-text-outline"
                title="No comments yet"
                message="Note what you notice. Everyone here sees it."
              />
            ) : (
              <HistoryList
                ref={listRef}
                aria-label="Comments"
                history={history}
                renderItem={({ item }) => <CommentRow comment={item} viewing={viewing} />}
              />
            )
          }
        </PanelQueryState>
      </View>
      <CommentComposer
        viewing={viewing}
        onSend={() => listRef.current?.scrollToOffset({ offset: 0 })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  comments: { flex: 1 },
});
