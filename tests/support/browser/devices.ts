import { chromium } from 'playwright-core';

import { getStackAddress } from '@/dev/stack/environment';
import { findChromium } from '@/dev/stack/prerequisites';

import { TEST_PASSWORD } from '../fixtures/accounts';
import { VIEWPORTS } from '../viewports';

const ACTION_TIMEOUT_MS = 45_000;

let browserLaunch = null;

const getBrowser = () =>
    (browserLaunch ??= chromium.launch({ executablePath: findChromium(), args: ['--enable-unsafe-swiftshader'] }));

export const closeBrowser = async () => {
    await (await browserLaunch)?.close();
    browserLaunch = null;
};

export const getAppUrl = (path) => {
    const { host, ports } = getStackAddress();
    return `http://${host}:${ports.app}${path}`;
};

export const submitSignIn = async (page, { email, password = TEST_PASSWORD }) => {
    await page.getByRole('textbox', { name: 'Email' }).fill(email);
    await page.getByLabel('Password', { exact: true }).fill(password);
    await page.getByRole('button', { name: 'Sign in', exact: true }).click();
};

export const signIn = async (page, user) => {
    await submitSignIn(page, user);
    await page.getByRole('tab', { name: 'Projects' }).waitFor();
};

/** Opens the preview as a device with its own storage, signed in as `user` if one is given. */
export const openDevice = async ({ deviceClass, user = null, viewport = VIEWPORTS[deviceClass], query = '' }) => {
    const context = await (await getBrowser()).newContext({ viewport });
    context.setDefaultTimeout(ACTION_TIMEOUT_MS);
    const page = await context.newPage();
    page.on('pageerror', (error) => console.error(`Uncaught error on ${page.url()}: ${error.stack}`));
    await page.goto(getAppUrl(`/?device=${deviceClass}&${query}`));
    if (user !== null) await signIn(page, user);
    return page;
};

export const clickButton = (page, name) => page.getByRole('button', { name, exact: true }).last().click();
