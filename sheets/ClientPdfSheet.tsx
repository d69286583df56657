import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { sortBy } from 'es-toolkit';

import StoredImageView from '@/components/media/StoredImageView';
import ErrorNotice from '@/components/primitives/ErrorNotice';
import InlineNotice from '@/components/primitives/InlineNotice';
import RecordChecklist from '@/components/projects/RecordChecklist';
import QueryStateView from '@/components/shell/QueryStateView';
import type { CloseSheet } from '@/context/sheets';
import { MAX_CLIENT_PDF_VERSIONS } from '@/domain/projects/clientPdf/types';
import { getVersionName, getVersionTitle } from '@/domain/projects/versions';
import type { Project } from '@/domain/records/project';
import type { Version } from '@/domain/records/version';
import { useShareClientPdf } from '@/hooks/mutations/useShareClientPdf';
import { useVersionsQuery } from '@/hooks/queries/useVersionsQuery';
import { radii } from '@/theme/tokens';

import SheetActions from './SheetActions';
import SheetLayout from './SheetLayout';

const ClientPdfSheet = ({ project, onClose }: { project: Project; onClose: CloseSheet }): ReactNode => {
    const versionsResult = useVersionsQuery(project.id);
    const [chosenVersions, setChosenVersions] = useState<Version[] | null>(null);
    const sharing = useShareClientPdf(project);
    // Until the user chooses, the PDF has the latest version.
    const versions = chosenVersions ?? versionsResult.data?.slice(0, 1) ?? [];

    return (
        <SheetLayout title="Client PDF" text="A cover, then one page for everything you choose.">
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
            <ErrorNotice error={sharing.error} />
            <SheetActions
                confirmLabel="Share PDF"
                isBusy={sharing.isPending}
                isDisabled={versions.length === 0}
                onConfirm={() =>
                    sharing.mutate({ versions: sortBy(versions, ['number']) }, { onSuccess: () => onClose() })
                }
                onCancel={onClose}
            />
        </SheetLayout>
    );
};

export default ClientPdfSheet;

const styles = StyleSheet.create({ thumbnail: { width: 64, height: 48, borderRadius: radii.thumbnail } });
