import type { ReactNode } from 'react';

import Download from 'lucide-react-native/icons/download';

import LinkRow from '@/components/primitives/LinkRow';
import { useKeptItemsQuery } from '@/hooks/queries/useKeptItemsQuery';

import { countKeptItems } from './keepText';

const KeptItemsLinkRow = (): ReactNode => {
    const items = useKeptItemsQuery().data;
    const value = items?.length ? countKeptItems(items) : undefined;
    return <LinkRow label="On this device" icon={Download} value={value} href="/on-this-device" />;
};

export default KeptItemsLinkRow;
