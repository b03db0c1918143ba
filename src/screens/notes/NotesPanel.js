import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSession } from '../../hooks/useSession.js';
import { CapturesTab } from './CapturesTab.js';
import { CommentsTab } from './CommentsTab.js';
import { FeedbackBar } from './FeedbackBar.js';
import { PanelTabs } from './PanelTabs.js';
import { PropertyTab } from './PropertyTab.js';
import { QuestionsTab } from './QuestionsTab.js';

const TENANT_TABS = [
  { key: 'comments', label: 'Comments', Content: CommentsTab },
  { key: 'questions', label: 'Questions', Content: QuestionsTab },
  { key: 'property', label: 'Property', Content: PropertyTab },
  { key: 'captures', label: 'Captures', Content: CapturesTab },
];
const HOST_TABS = TENANT_TABS.filter(({ key }) => key !== 'questions');

/** The content of the live screen's slide-up panel. It fills the height that it is given. */
export function NotesPanel({ viewing, activeTab, onTabChange }) {
  const isHost = useSession().userId === viewing.hostId;
  // Above the keyboard, a small phone has height for the focused input and little else.
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const tabs = isHost ? HOST_TABS : TENANT_TABS;
  const { Content } = tabs.find(({ key }) => key === activeTab);

  return (
    <View style={styles.flexible}>
      {!isHost && <FeedbackBar viewing={viewing} isHidden={isKeyboardVisible} />}
      {!isKeyboardVisible && (
        <PanelTabs tabs={tabs} activeTab={activeTab} onTabChange={onTabChange} />
      )}
      <View style={styles.flexible}>
        <Content viewing={viewing} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
});
