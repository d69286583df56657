import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { sortBy } from 'es-toolkit';

import StoredImageView from '@/components/media/StoredImageView';
import ErrorNotice from '@/components/primitives/ErrorNotice';
import InlineNotice from '@/components/primitives/InlineNotice';
import RecordChecklist from '@/components/projects/RecordChecklist';
import ScanPlanThumbnail from '@/components/scans/ScanPlanThumbnail';
import QueryStateView from '@/components/shell/QueryStateView';
import type { CloseSheet } from '@/context/sheets';
import { MAX_CLIENT_PDF_SCANS, MAX_CLIENT_PDF_VERSIONS } from '@/domain/projects/clientPdf/types';
import { getVersionName, getVersionTitle } from '@/domain/projects/versions';
import type { Project } from '@/domain/records/project';
import type { Scan } from '@/domain/records/scan';
import type { Version } from '@/domain/records/version';
import { useShareClientPdf } from '@/hooks/mutations/useShareClientPdf';
import { useScansQuery } from '@/hooks/queries/useScansQuery';
import { useVersionsQuery } from '@/hooks/queries/useVersionsQuery';
import { radii } from '@/theme/tokens';
import { formatDay } from '@/util/dates';

import SheetActions from './SheetActions';
import SheetLayout from './SheetLayout';

const THUMBNAIL_SIZE = { width: 64, height: 48 };

const ClientPdfSheet = ({ project, onClose }: { project: Project; onClose: CloseSheet }): ReactNode => {
    const versionsResult = useVersionsQuery(project.id);
    const [chosenVersions, setChosenVersions] = useState<Version[] | null>(null);
    const scansResult = useScansQuery(project.id);
    const [chosenScans, setChosenScans] = useState<Scan[] | null>(null);
    const sharing = useShareClientPdf(project);
    // Until the user chooses, the PDF has the latest version and the latest scan.
    const versions = chosenVersions ?? versionsResult.data?.slice(0, 1) ?? [];
    const scans = chosenScans ?? scansResult.data?.slice(0, 1) ?? [];

    return (
        <SheetLayout title="Client PDF" text="A cover, then a page for each proposal and plan you choose.">
            <QueryStateView result={versionsResult}>
                {(allVersions) =>
                    allVersions.length === 0 && <InlineNotice text="This project has no versions to show yet." />
                }
            </QueryStateView>
            <RecordChecklist
                title="Before and after"
                result={versionsResult}
                selection={versions}
                maxCount={MAX_CLIENT_PDF_VERSIONS}
                describeItem={(version) => ({
                    label: getVersionTitle(version),
                    description: getVersionName(version),
                    leading: <StoredImageView image={version.image} style={styles.thumbnail} />,
                })}
                onChange={setChosenVersions}
            />
            <RecordChecklist
                title="Floor plans"
                result={scansResult}
                selection={scans}
                maxCount={MAX_CLIENT_PDF_SCANS}
                describeItem={({ name, capturedAt, roomData }) => ({
                    label: name,
                    description: formatDay(capturedAt),
                    leading: <ScanPlanThumbnail roomData={roomData} size={THUMBNAIL_SIZE} />,
                })}
                onChange={setChosenScans}
            />
            <ErrorNotice error={sharing.error} />
            <SheetActions
                confirmLabel="Share PDF"
                isBusy={sharing.isPending}
                isDisabled={versions.length + scans.length === 0}
                onConfirm={() =>
                    sharing.mutate({ versions: sortBy(versions, ['number']), scans }, { onSuccess: () => onClose() })
                }
                onCancel={onClose}
            />
        </SheetLayout>
    );
};

export default ClientPdfSheet;

const styles = StyleSheet.create({ thumbnail: { ...THUMBNAIL_SIZE, borderRadius: radii.control } });
