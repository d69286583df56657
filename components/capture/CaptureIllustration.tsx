import type { ReactNode } from 'react';

import Svg, { Circle, G, Path } from 'react-native-svg';

import { colors } from '@/theme/tokens';

const HEIGHT = 200;

/** A room's corner, partly measured, inside a viewfinder. */
const CaptureIllustration = (): ReactNode => (
    <Svg aria-hidden width="100%" height={HEIGHT} viewBox="0 0 300 200">
        <G fill="none" strokeWidth={2} strokeLinecap="round" strokeLinejoin="round">
            <Path d="M150 100 234 140 150 180 66 140Z" fill={colors.card} />
            <Path d="M150 20 234 60V140L150 100Z" fill={colors.input} />
            <Path d="M150 20 234 60V140L150 180 66 140" stroke={colors.textSecondary} strokeDasharray="2 6" />
            <Path d="M150 20 66 60V140L150 100Z" fill={colors.tinted} stroke={colors.link} />
            <Path d="M88 68 128 49V85L88 104ZM108 58.5V94.5" stroke={colors.link} />
            <Path d="M182 115V57L208 69.5V127.5" stroke={colors.warning} />
            <Path d="M150 100 208 127.5" stroke={colors.link} />
            <Circle cx={208} cy={127.5} r={11} fill={colors.focusRing} />
            <Circle cx={208} cy={127.5} r={4} fill={colors.text} />
            <Path
                d="M34 36V18Q34 6 46 6H64M236 6H254Q266 6 266 18V36M266 164V182Q266 194 254 194H236M64 194H46Q34 194 34 182V164"
                stroke={colors.focus}
                strokeWidth={4}
            />
        </G>
    </Svg>
);

export default CaptureIllustration;
