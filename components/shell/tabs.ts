import type { LucideIcon } from 'lucide-react-native';
import Activity from 'lucide-react-native/icons/activity';
import Armchair from 'lucide-react-native/icons/armchair';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Palette from 'lucide-react-native/icons/palette';
import PenTool from 'lucide-react-native/icons/pen-tool';
import Users from 'lucide-react-native/icons/users';

import { hasPermission, isDeviceAllowed, type Actor } from '@/domain/permissions';

export type TabDefinition = { routeName: string; label: string; icon: LucideIcon; isCentralAction?: boolean };

export const getVisibleTabs = (actor: Actor): TabDefinition[] => [
    { routeName: 'index', label: 'Projects', icon: LayoutGrid },
    { routeName: 'moodboards', label: 'Moodboards', icon: Palette },
    { routeName: 'catalog', label: 'Catalog', icon: Armchair },
    ...(hasPermission(actor, 'editContent')
        ? [{ routeName: 'studio', label: 'Studio', icon: PenTool, isCentralAction: true }]
        : []),
    ...(isDeviceAllowed(actor.deviceClass, 'editContent')
        ? [
              { routeName: 'clients', label: 'Clients', icon: Users },
              { routeName: 'activity', label: 'Activity', icon: Activity },
          ]
        : []),
    { routeName: 'more', label: 'More', icon: Ellipsis },
];
