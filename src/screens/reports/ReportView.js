import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { getReportStatus } from '../../../functions/domain/reports.js';
import { getFirstName } from '../../../functions/domain/users.js';
import { Button } from '../../components/common/Button.js';
import { IconButton } from '../../components/common/IconButton.js';
import { Notice } from '../../components/common/Notice.js';
import { useReportPdf } from '../../hooks/reports/useReportPdf.js';
import { useReportRetry } from '../../hooks/reports/useReportRetry.js';
import { useSession } from '../../hooks/useSession.js';
import { spacing } from '../../theme/index.js';
import { UnsentNotes } from '../notes/UnsentNotes.js';
import { EditAnswersRow } from './EditAnswersRow.js';
import { ReportFailure } from './ReportFailure.js';
import { ReportHero } from './ReportHero.js';
import { ReportLayout } from './ReportLayout.js';
import { ReportPreview } from './ReportPreview.js';
import { ReportProgress } from './ReportProgress.js';

function MessageButton({ report: { propertyId, hostId, tenantId }, recipient }) {
  const navigation = useNavigation();
  if (recipient.isDeleted) return null;
  return (
    <IconButton
      icon="message-text-outline"
      label={`Message ${getFirstName(recipient.displayName)}`}
      onPress={() => navigation.navigate('Thread', { propertyId, landlordId: hostId, tenantId })}
    />
  );
}

function PdfActions({ pdf: { file, save, share } }) {
  return (
    <View style={styles.actions}>
      <Button
        variant="outline"
        icon="tray-arrow-down"
        label="Download"
        disabled={!file}
        isBusy={save.isPending}
        onPress={save.run}
        style={styles.action}
      />
      <Button
        icon="export-variant"
        label="Share"
        disabled={!file}
        isBusy={share.isPending}
        onPress={share.run}
        style={styles.action}
      />
    </View>
  );
}

function getViewingSummary({ viewingId, propertyId, hostId, host }) {
  return { id: viewingId, propertyId, hostId, host, status: 'ended', questions: [] };
}

/**
 * An existing report in any state. `viewing` is undefined until it has loaded, and stays so for a
 * tenant who was removed from it.
 */
export function ReportView({ report, viewing }) {
  const isHost = useSession().userId === report.hostId;
  const pdf = useReportPdf(report);
  const status = getReportStatus(report);
  const retryAction = useReportRetry(report.id);

  function renderFooter() {
    if (report.pdfKey === null) return status === 'failed' && <Button {...retryAction} />;
    const isPdfUnavailable = pdf.file === null && pdf.error !== null;
    return !isPdfUnavailable && <PdfActions pdf={pdf} />;
  }

  return (
    <ReportLayout
      subtitle={isHost ? report.tenant.displayName : undefined}
      trailing={<MessageButton report={report} recipient={isHost ? report.tenant : report.host} />}
      footer={renderFooter()}
    >
      <ReportHero report={report} />
      <UnsentNotes viewing={viewing ?? getViewingSummary(report)} />
      {status === 'preparing' && <ReportProgress report={report} />}
      {status === 'failed' && <ReportFailure report={report} retryAction={retryAction} />}
      {status === 'updating' && (
        <Notice
          icon="sync"
          message="Adding the latest changes. This PDF stays readable meanwhile."
        />
      )}
      {pdf.isOutdated && (
        <Notice
          tone="amber"
          message="This is the copy saved on this phone. We couldn’t download the newer one yet."
          action={{ label: 'Try again', onPress: pdf.retry }}
        />
      )}
      {viewing && !isHost && !report.host.isDeleted && <EditAnswersRow viewing={viewing} />}
      {report.pdfKey && <ReportPreview pdf={pdf} title={report.property.title} />}
    </ReportLayout>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.md },
  action: { flex: 1, paddingHorizontal: spacing.sm },
});
