import { useState, type ReactNode } from 'react';

import OptionPicker from '@/components/primitives/OptionPicker';
import PageHeading from '@/components/shell/PageHeading';

import ClientList from './ClientList';
import NewOpportunityButton from './NewOpportunityButton';
import OpportunityBoard from './OpportunityBoard';

const VIEW_OPTIONS = [
    { value: 'board', label: 'Opportunities' },
    { value: 'list', label: 'All clients' },
] as const;

const ClientsScreen = (): ReactNode => {
    const [view, setView] = useState<'board' | 'list'>('board');
    const viewPicker = <OptionPicker label="View" options={VIEW_OPTIONS} value={view} onChange={setView} />;
    if (view === 'list') return <ClientList viewPicker={viewPicker} />;

    return (
        <OpportunityBoard
            header={
                <PageHeading title="Clients">
                    {viewPicker}
                    <NewOpportunityButton />
                </PageHeading>
            }
        />
    );
};

export default ClientsScreen;
