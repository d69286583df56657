/**
 * Runs in the page. Scales text as React Native does. react-native-web drops `allowFontScaling` and
 * `maxFontSizeMultiplier`, so they are read from the React elements that rendered each DOM node.
 */
const scaleTextNodes = (fontScale) => {
    const TEXT_SELECTOR = 'div[dir], h1, span, input, textarea';
    new MutationObserver(() => {
        for (const node of document.querySelectorAll<HTMLElement>(TEXT_SELECTOR)) {
            if (node.style.fontSize.startsWith('calc')) continue;
            let scale = fontScale;
            let fiber = node[Object.keys(node).find((key) => key.startsWith('__reactFiber'))]?.return;
            for (; fiber && typeof fiber.type !== 'string'; fiber = fiber.return) {
                const { allowFontScaling = true, maxFontSizeMultiplier = Infinity } = fiber.memoizedProps ?? {};
                scale = Math.min(scale, allowFontScaling ? maxFontSizeMultiplier : 1);
            }
            const { fontSize, lineHeight } = getComputedStyle(node);
            node.style.fontSize = `calc(${fontSize} * ${scale})`;
            if (lineHeight !== 'normal') node.style.lineHeight = `calc(${lineHeight} * ${scale})`;
        }
    }).observe(document, { subtree: true, childList: true, attributeFilter: ['style'] });
};

/** From the page's next load, text and `useWindowDimensions` behave as with the system text size `fontScale`. */
export const emulateFontScale = async (page, fontScale) => {
    await page.addInitScript(scaleTextNodes, fontScale);
    // react-native-web's Dimensions module has the constant `fontScale: 1`.
    await page.route('**/_expo/static/js/**', async (route) => {
        const response = await route.fetch();
        const body = (await response.text()).replaceAll('fontScale:1,', `fontScale:${fontScale},`);
        await route.fulfill({ response, body });
    });
};

/** Runs in the page. Tints the area that the system's bars would cover. */
const tintUnsafeArea = ({ top, right, bottom, left }) =>
    document.addEventListener('DOMContentLoaded', () => {
        const style = document.head.appendChild(document.createElement('style'));
        style.textContent = `html::after {
            content: ''; position: fixed; inset: 0; z-index: 99999; pointer-events: none;
            border: solid #FF00FF40; border-width: ${top}px ${right}px ${bottom}px ${left}px;
        }`;
    });

/** From the page's next load, `useSafeAreaInsets` returns `insets`. */
export const emulateSafeArea = async (page, insets) => {
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.addInitScript(tintUnsafeArea, insets);
};
