import type { ReactNode } from 'react';

import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';

import PillButton from '@/components/primitives/PillButton';
import { mirrorDesign, STARTING_LAYOUTS } from '@/domain/sofas/designEdits';
import type { PlacedSofa } from '@/domain/sofas/fit/placeSofa';

import FitNotice from '../fit/FitNotice';
import PartsList from '../PartsList';
import SofaDrawing from '../SofaDrawing';
import SofaHeading from '../SofaHeading';
import SofaPanes from '../SofaPanes';
import ArmPickers from './ArmPickers';
import EditorToolbar from './EditorToolbar';
import FinishPicker from './FinishPicker';
import LinePicker from './LinePicker';
import ModuleTargets from './ModuleTargets';
import ModuleTray from './ModuleTray';
import SelectionBar from './SelectionBar';
import type { DesignEditor } from './useDesignEditor';

type LayoutPanesProps = { editor: DesignEditor; placedSofa: PlacedSofa | null | undefined };

const LayoutPanes = ({ editor, placedSofa }: LayoutPanesProps): ReactNode => {
    const { design, editDesign } = editor;
    const stage = (
        <>
            <EditorToolbar editor={editor}>
                {Object.entries(STARTING_LAYOUTS).map(([name, modules]) => (
                    <PillButton key={name} label={name} onPress={() => editDesign({ modules })} />
                ))}
                <PillButton label="Mirror" icon={ArrowLeftRight} onPress={() => editDesign(mirrorDesign(design))} />
            </EditorToolbar>
            <SofaDrawing
                design={design}
                hasDimensions
                renderOverlay={(scale) => <ModuleTargets editor={editor} scale={scale} />}
            />
            <SelectionBar editor={editor} />
            <ModuleTray editor={editor} />
        </>
    );
    return (
        <SofaPanes
            stage={stage}
            heading={<SofaHeading design={design} />}
            options={
                <>
                    <LinePicker editor={editor} />
                    <FinishPicker editor={editor} />
                </>
            }
            details={
                <>
                    <ArmPickers editor={editor} />
                    <PartsList design={design} />
                </>
            }
            footer={design.placement && <FitNotice placedSofa={placedSofa} />}
        />
    );
};

export default LayoutPanes;
