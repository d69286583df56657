import type { ReactNode } from 'react';

import ImageIcon from 'lucide-react-native/icons/image';
import Server from 'lucide-react-native/icons/server';
import Target from 'lucide-react-native/icons/target';

import RowGroup from '@/components/primitives/RowGroup';
import type { Disclosure } from '@/domain/jobs/disclosures';

import DisclosureRow from './DisclosureRow';

type DisclosureGroupProps = { disclosure: Disclosure; processorText: string; header?: ReactNode; isRaised?: boolean };

/** Which data is sent, for what purpose, and who processes it. */
const DisclosureGroup = ({ disclosure, processorText, header, isRaised }: DisclosureGroupProps): ReactNode => (
    <RowGroup isRaised={isRaised}>
        {header}
        <DisclosureRow icon={ImageIcon} label="What is sent" text={disclosure.dataSent} />
        <DisclosureRow icon={Target} label="Why" text={disclosure.purpose} />
        <DisclosureRow icon={Server} label="Who processes it" text={processorText} />
    </RowGroup>
);

export default DisclosureGroup;
