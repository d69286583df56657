import { useOpenSheet } from '@/context/sheets';
import NameSheet from '@/sheets/NameSheet';

type NameRequest = { title: string; initialName: string; onSubmit: (name: string) => Promise<unknown> };

/** The returned function resolves once its sheet has left the screen. */
export const useAskSofaName = (): ((request: NameRequest) => Promise<void>) => {
    const openSheet = useOpenSheet();
    return (request) => openSheet((close) => <NameSheet {...request} fieldLabel="Sofa name" onClose={close} />);
};
