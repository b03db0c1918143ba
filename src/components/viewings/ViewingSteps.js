import { ListCard } from '../common/Card.js';
import { IconCircle } from '../common/IconCircle.js';
import { ListRow } from '../common/ListRow.js';
import { ViewingSection } from './ViewingSection.js';

const STEPS = [
  { icon: 'video-outline', title: 'Join from your phone', subtitle: 'Your camera can stay off' },
  {
    icon: 'camera-outline',
    title: 'Note what you see',
    subtitle: 'Add comments and screenshots',
  },
  {
    icon: 'file-document-outline',
    title: 'Keep a report',
    subtitle: 'Compare it with other homes',
  },
];

/** Explains a video viewing to an invitee who may never have had one. */
export function ViewingSteps() {
  return (
    <ViewingSection title="How it works" isOverline>
      <ListCard>
        {STEPS.map(({ icon, ...text }) => (
          <ListRow key={icon} leading={<IconCircle name={icon} size={44} />} {...text} />
        ))}
      </ListCard>
    </ViewingSection>
  );
}
