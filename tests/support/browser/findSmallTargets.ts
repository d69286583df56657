import { sizes } from '@/theme/tokens';

// A switch is left out: a device draws the system's own control, and the browser a smaller one.
const CONTROL_SELECTOR = [
    'input:not([role=switch], [type=file])',
    'textarea',
    ...['button', 'checkbox', 'link', 'radio', 'slider', 'tab'].map((role) => `[role=${role}]`),
].join(',');

/** Describes each rendered control that is narrower or lower than `sizes.touchTarget`. */
export const findSmallTargets = (page) =>
    page.locator(CONTROL_SELECTOR).evaluateAll(
        (controls, minSize) =>
            controls
                .filter((control) => control.checkVisibility())
                .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
                .map(({ ariaLabel, offsetWidth, offsetHeight }) => `${ariaLabel}: ${offsetWidth} × ${offsetHeight}`),
        sizes.touchTarget,
    );
