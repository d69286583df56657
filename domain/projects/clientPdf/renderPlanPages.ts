import { markup, type Markup } from '../../print/markup';
import type { Scan } from '../../records/scan';
import type { UnitSystem } from '../../records/user';
import { renderPlanSvg } from '../../scans/export/renderPlanSvg';
import { getStories, getStoryName } from '../../scans/measureScan';
import { getStoryPlan } from '../../scans/plan/storyPlan';
import { formatArea } from '../../units';
import { isHeadingNote } from '../versions';

const PLAN_FRAME = { widthPt: 532, heightPt: 490 };

/** One page body per story. */
export const renderPlanPages = ({ name, roomData }: Scan, unitSystem: UnitSystem): Markup[] => {
    const stories = getStories(roomData);
    const hasSeveralStories = stories.length > 1;
    const areaCaption = hasSeveralStories ? 'Area of all floors' : 'Floor area';

    return stories.map(
        (story) => markup`<div class="spread">
<div class="main">${renderPlanSvg(getStoryPlan(roomData, story), { ...PLAN_FRAME, unitSystem })}</div>
<div class="aside">
<div>
<p class="index">Floor plan</p>
<h2 class="${!isHeadingNote(name) && 'long'}">${name}</h2>
<p class="muted">${hasSeveralStories ? getStoryName(story) : 'As scanned on site'}</p>
</div>
<div>
<p class="eyebrow">${areaCaption}${roomData.isFloorAreaEstimated && ', estimated'}</p>
<p class="area">${formatArea(roomData.floorAreaM2, unitSystem)}</p>
<p class="muted note">Not to scale. Check critical dimensions on site.</p>
</div>
</div>
</div>`,
    );
};
