import type { ComponentProps, ReactNode } from 'react';

import { useRouter, type Href } from 'expo-router';

import ListRow from './ListRow';

type LinkRowProps = Omit<ComponentProps<typeof ListRow>, 'onPress' | 'hasChevron'> & { href: Href };

/** A `ListRow` that opens another screen. */
const LinkRow = ({ href, ...rowProps }: LinkRowProps): ReactNode => {
    const router = useRouter();
    return <ListRow {...rowProps} hasChevron onPress={() => router.navigate(href)} />;
};

export default LinkRow;
