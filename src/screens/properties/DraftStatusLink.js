import { formatCount } from '../../../functions/domain/text.js';
import { CardFooterLink } from '../../components/properties/CardFooterLink.js';
import { UploadProgressBar } from '../../components/properties/UploadProgressBar.js';
import { useSaveState } from '../../hooks/properties/useSaveState.js';
import { colors } from '../../theme/index.js';

function getLinkProps(draft, { phase, uploadedCount, failedCount, totalCount }) {
  switch (phase) {
    case 'unsaved': {
      const label = draft.storedStatus ? 'Unsaved changes' : 'Not saved yet';
      return { icon: 'pencil-outline', color: colors.warning, label: `${label} · Continue` };
    }
    case 'offline':
      return {
        icon: 'cloud-off-outline',
        color: colors.warning,
        label: 'Saves when you’re online',
      };
    case 'failed': {
      const label = draft.save.error
        ? 'Couldn’t save'
        : `${formatCount(failedCount, 'upload')} failed`;
      return { icon: 'alert-circle-outline', color: colors.danger, label: `${label} · Review` };
    }
    case 'uploading':
      return { icon: 'cloud-upload-outline', label: `${uploadedCount} of ${totalCount} uploaded` };
    default:
      return { icon: 'cloud-upload-outline', label: 'Saving…' };
  }
}

/** The state of a draft outside the editor, as a link that leads back to it. */
export function DraftStatusLink({ draft, onPress }) {
  const saveState = useSaveState(draft);

  return (
    <CardFooterLink {...getLinkProps(draft, saveState)} onPress={onPress}>
      {saveState.phase === 'uploading' && (
        <UploadProgressBar label="Overall upload progress" progress={saveState.progress} />
      )}
    </CardFooterLink>
  );
}
