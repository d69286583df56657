import { Pressable, View } from 'react-native';

import { isHiddenFromAccessibility, render, screen, waitFor } from '@testing-library/react-native';

import PressableSurface from '@/components/primitives/PressableSurface';

import { createPendingScan } from '../../support/fixtures/capture';
import { createTestDevice } from '../../support/native/createTestDevice';
import { getAdminContent } from '../../support/native/getAdminContent';
import { renderApp } from '../../support/native/renderApp';
import { createFullWorkspace, getVisitLocation, ROUTE_VISITS } from '../../support/native/routeVisits';

/** The system gives these their role. */
const NATIVE_CONTROL_TYPES = ['TextInput', 'RCTSwitch', 'AndroidSwitch'];

const isHostElement = ({ type }) => typeof type === 'string';
const getName = ({ props }) => props['aria-label'] ?? props.accessibilityLabel;

const isControl = ({ type, props }) =>
    NATIVE_CONTROL_TYPES.includes(type) || (props.accessible && (props.onClick || props.onAccessibilityAction));

const hasRole = ({ type, props }) => NATIVE_CONTROL_TYPES.includes(type) || (props.role ?? props.accessibilityRole);

/** VoiceOver does not enter an accessible element. */
const hasAccessibleAncestor = ({ parent }) =>
    parent !== null && ((isHostElement(parent) && parent.props.accessible) || hasAccessibleAncestor(parent));

const listControlErrors = () =>
    screen.root
        .findAll((element) => isHostElement(element) && isControl(element) && !isHiddenFromAccessibility(element))
        .flatMap((control) => {
            const name = getName(control)?.trim();
            if (!name) return `a ${control.type} has no name`;
            if (!hasRole(control)) return `${name} has no role`;
            return hasAccessibleAncestor(control) ? `${name} is inside another accessible element` : [];
        });

test.each([
    ['a View has no name', <PressableSurface key="unnamed" label="" />],
    ['Save has no role', <Pressable key="bare" aria-label="Save" />],
    [
        'Save is inside another accessible element',
        <View key="nested" accessible>
            <PressableSurface label="Save" />
        </View>,
    ],
])('the check reports that %s', (expectedError, element) => {
    render(<View>{element}</View>);

    expect(listControlErrors()).toEqual([expectedError]);
});

describe.each(['phone', 'tablet'])('on a %s', (deviceClass) => {
    let device;
    let parameters;

    beforeAll(async () => {
        const { owner, project, parameters: recordIds } = await createFullWorkspace();
        device = await createTestDevice({ deviceClass, user: owner });
        parameters = { ...recordIds, localId: await createPendingScan(device, { user: owner, project }) };
    });

    test.each(ROUTE_VISITS)('a screen reader can name and reach each control of $file $query', async (visit) => {
        const content = getAdminContent(visit, deviceClass);

        renderApp(device, getVisitLocation(visit, parameters));
        await waitFor(() =>
            expect([...screen.queryAllByText(content), ...screen.queryAllByLabelText(content)]).not.toEqual([]),
        );

        expect(listControlErrors()).toEqual([]);
    });
});
