import type { ReactNode } from 'react';

import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';

import type { EditHistory } from '@/domain/editHistory';

import IconButton from './IconButton';

type UndoRedoButtonsProps = { history: EditHistory<unknown>; onUndo: () => void; onRedo: () => void };

const UndoRedoButtons = ({ history, onUndo, onRedo }: UndoRedoButtonsProps): ReactNode => (
    <>
        <IconButton label="Undo" icon={Undo2} isDisabled={history.past.length === 0} onPress={onUndo} />
        <IconButton label="Redo" icon={Redo2} isDisabled={history.future.length === 0} onPress={onRedo} />
    </>
);

export default UndoRedoButtons;
