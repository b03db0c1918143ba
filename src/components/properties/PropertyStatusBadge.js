import { Badge } from '../common/Badge.js';

const STATUS_BADGES = {
  active: { label: 'Active', tone: 'green' },
  draft: { label: 'Draft', tone: 'amber' },
  archived: { label: 'Archived', tone: 'grey' },
};

export function PropertyStatusBadge({ status, style }) {
  return <Badge {...STATUS_BADGES[status]} style={style} />;
}
