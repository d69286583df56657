import type { ReactNode } from 'react';

import Flag from 'lucide-react-native/icons/flag';

import IconButton from '@/components/primitives/IconButton';
import type { GenerationJob } from '@/domain/records/generationJob';
import { useOperationMutation } from '@/hooks/mutations/useOperationMutation';
import { useConfirm } from '@/sheets/ConfirmSheet';
import { showSuccessToast } from '@/util/toasts';

const ReportButton = ({ job }: { job: GenerationJob }): ReactNode => {
    const confirm = useConfirm();
    const reportResult = useOperationMutation('reportResult');

    const reportJob = async (): Promise<void> => {
        const isConfirmed = await confirm({
            title: 'Report this result as offensive?',
            text: 'The people who run Lintel will be able to review it, with the request behind it.',
            confirmLabel: 'Report',
        });
        if (!isConfirmed) return;
        reportResult.mutate({ jobId: job.id }, { onSuccess: () => showSuccessToast('Reported. Thank you.') });
    };

    return (
        <IconButton
            label={job.isReported ? 'Reported' : 'Report as offensive'}
            icon={Flag}
            isBusy={reportResult.isPending}
            isDisabled={job.isReported}
            onPress={reportJob}
        />
    );
};

export default ReportButton;
