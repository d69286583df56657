import type { ReactNode } from 'react';

import OptionPicker from '@/components/primitives/OptionPicker';

const VIEW_OPTIONS = [
    { value: 'layout', label: 'Layout' },
    { value: 'room', label: 'In the room' },
] as const;

export type SofaView = (typeof VIEW_OPTIONS)[number]['value'];

const ViewPicker = (props: { value: SofaView; onChange: (view: SofaView) => void }): ReactNode => (
    <OptionPicker label="View" options={VIEW_OPTIONS} {...props} />
);

export default ViewPicker;
