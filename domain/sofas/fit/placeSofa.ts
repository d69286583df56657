import type { Scan } from '../../records/scan';
import type { Placement, SofaDesign } from '../../records/sofaConfig';
import { getStoryPlan, type StoryPlan } from '../../scans/plan/storyPlan';
import { layOutSofa, type SofaLayout } from '../layOutSofa';
import { assessFit, type SofaFit } from './assessFit';
import { checkDelivery, type DeliveryCheck } from './checkDelivery';
import { suggestPose } from './suggestPose';

/** A sofa in a scan, with everything that the screen and the order sheet say about it. */
export type PlacedSofa = {
    scan: Scan;
    placement: Placement;
    plan: StoryPlan;
    layout: SofaLayout;
    fit: SofaFit;
    delivery: DeliveryCheck;
};

export const placeSofa = (design: SofaDesign, scan: Scan, placement: Placement): PlacedSofa => {
    const plan = getStoryPlan(scan.roomData, placement.story);
    const layout = layOutSofa(design);
    const fit = assessFit(plan, layout, placement);
    return { scan, placement, plan, layout, fit, delivery: checkDelivery(scan.roomData, layout) };
};

/** `story` defaults to the lowest one. */
export const suggestPlacement = (design: SofaDesign, scan: Scan, story?: number): Placement => {
    const plan = getStoryPlan(scan.roomData, story);
    return { scanId: scan.id, story: plan.story, ...suggestPose(plan, layOutSofa(design)) };
};
