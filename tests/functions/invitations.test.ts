import { randomUUID } from 'node:crypto';

import { range } from 'es-toolkit';

import { MAX_FAILED_REDEMPTIONS, MAX_MEMBERS_PER_WORKSPACE, MAX_OPEN_INVITATIONS } from '@/domain/teams/limits';

import { handlerBackend } from '../support/backends';
import { addMembership, createAdmin, createTeammate } from '../support/fixtures/accounts';
import { getRolesByUserId, listActivityEvents } from '../support/fixtures/teams';
import { runOperationAs } from '../support/runOperationAs';

const UNKNOWN_CODE = '0000-0000-0000';
const { firestore } = handlerBackend;

const createInvitationAs = async (admin, { id = randomUUID(), role = 'viewer' } = {}) => ({
    id,
    ...(await runOperationAs(admin, 'createInvitation', { id, role })),
});

const createInvitedGuest = async () => {
    const [admin, guest] = await Promise.all([createAdmin(handlerBackend), createAdmin(handlerBackend)]);
    return { admin, guest, ...(await createInvitationAs(admin)) };
};

const redeemAs = (user, code) => runOperationAs(user, 'redeemInvitation', { code }, { deviceClass: 'phone' });

const guessCodes = (user, attemptCount) =>
    Promise.all(Array.from({ length: attemptCount }, () => redeemAs(user, UNKNOWN_CODE).catch(({ code }) => code)));

test('a code redeemed on a phone adds a member with the invited role', async () => {
    const { admin, guest, code } = await createInvitedGuest();

    expect(await redeemAs(guest, code)).toEqual({ workspaceId: admin.workspaceId });
    expect((await getRolesByUserId(admin))[guest.userId]).toBe('viewer');
});

test('a repeated redemption by the same user succeeds and records one event', async () => {
    const { admin, guest, code } = await createInvitedGuest();

    await redeemAs(guest, code);
    await redeemAs(guest, code);

    expect(await listActivityEvents(admin)).toMatchObject([{ type: 'member_joined', actorId: guest.userId }]);
});

test('the stored invitation does not contain its code', async () => {
    const { id, code } = await createInvitedGuest();

    expect(JSON.stringify((await firestore.doc(`invitations/${id}`).get()).data())).not.toContain(code);
});

test('refuses a code that someone else has used', async () => {
    const { guest, code } = await createInvitedGuest();
    await redeemAs(guest, code);

    await expect(redeemAs(await createAdmin(handlerBackend), code)).rejects.toMatchObject({
        code: 'invitation_invalid',
    });
});

test('admits one of two users who redeem a code simultaneously', async () => {
    const { admin, guest, code } = await createInvitedGuest();
    const otherGuest = await createAdmin(handlerBackend);

    await Promise.allSettled([redeemAs(guest, code), redeemAs(otherGuest, code)]);

    expect(Object.values(await getRolesByUserId(admin)).sort()).toEqual(['admin', 'viewer']);
});

test('a removed member cannot return with their code', async () => {
    const { admin, guest, code } = await createInvitedGuest();
    await redeemAs(guest, code);
    await runOperationAs(admin, 'removeMember', { memberId: guest.userId });

    await expect(redeemAs(guest, code)).rejects.toMatchObject({ code: 'invitation_invalid' });
});

test('refuses an expired code', async () => {
    const { guest, id, code } = await createInvitedGuest();
    await firestore.doc(`invitations/${id}`).update({ expiresAt: new Date(Date.now() - 1) });

    await expect(redeemAs(guest, code)).rejects.toMatchObject({ code: 'invitation_expired' });
});

test('refuses a revoked code', async () => {
    const { admin, guest, id, code } = await createInvitedGuest();
    await runOperationAs(admin, 'revokeInvitation', { invitationId: id });

    await expect(redeemAs(guest, code)).rejects.toMatchObject({ code: 'invitation_invalid' });
});

test('refuses the code of an admin who has lost that role', async () => {
    const { admin, guest, code } = await createInvitedGuest();
    const otherAdmin = await createTeammate(admin, { role: 'admin' });
    await runOperationAs(otherAdmin, 'changeMemberRole', { memberId: admin.userId, role: 'designer' });

    await expect(redeemAs(guest, code)).rejects.toMatchObject({ code: 'invitation_invalid' });
});

test('refuses a guessed code', async () => {
    expect(await guessCodes(await createAdmin(handlerBackend), 1)).toEqual(['invitation_invalid']);
});

test('simultaneous guesses cannot exceed the rate limit', async () => {
    const errorCodes = await guessCodes(await createAdmin(handlerBackend), MAX_FAILED_REDEMPTIONS + 1);

    expect(errorCodes.filter((code) => code === 'invitation_invalid')).toHaveLength(MAX_FAILED_REDEMPTIONS);
});

const saveExhaustedAttempts = ({ userId }, windowEndsAt) =>
    firestore.doc(`invitationAttempts/${userId}`).set({ failureCount: MAX_FAILED_REDEMPTIONS, windowEndsAt });

test('refuses even a valid code while the user is rate limited', async () => {
    const { guest, code } = await createInvitedGuest();
    await saveExhaustedAttempts(guest, new Date(Date.now() + 600_000));

    await expect(redeemAs(guest, code)).rejects.toMatchObject({ code: 'invitation_rate_limited' });
});

test('accepts a valid code after the rate limit window', async () => {
    const { admin, guest, code } = await createInvitedGuest();
    await saveExhaustedAttempts(guest, new Date(Date.now() - 1));

    expect(await redeemAs(guest, code)).toEqual({ workspaceId: admin.workspaceId });
});

test("a code cannot change an existing member's role", async () => {
    const { admin, code } = await createInvitedGuest();

    await expect(redeemAs(admin, code)).rejects.toMatchObject({ code: 'already_member' });
});

test('a retried creation replaces the first code', async () => {
    const { admin, guest, id, code } = await createInvitedGuest();
    await createInvitationAs(admin, { id });

    await expect(redeemAs(guest, code)).rejects.toMatchObject({ code: 'invitation_invalid' });
});

test("an admin cannot overwrite another workspace's invitation", async () => {
    const { guest, id } = await createInvitedGuest();

    await expect(createInvitationAs(guest, { id })).rejects.toMatchObject({ code: 'invalid_input' });
});

test("an admin cannot revoke another workspace's invitation", async () => {
    const { admin, guest, id, code } = await createInvitedGuest();
    await runOperationAs(guest, 'revokeInvitation', { invitationId: id });

    expect(await redeemAs(guest, code)).toEqual({ workspaceId: admin.workspaceId });
});

test('limits the open invitations of a workspace', async () => {
    const admin = await createAdmin(handlerBackend);
    for (let index = 0; index < MAX_OPEN_INVITATIONS; index += 1) await createInvitationAs(admin);

    await expect(createInvitationAs(admin)).rejects.toMatchObject({ code: 'invitation_limit' });
});

test('refuses a member past the limit', async () => {
    const { admin, guest, code } = await createInvitedGuest();
    const addViewer = () => addMembership({ ...admin, userId: randomUUID() }, { ...admin, role: 'viewer' });
    await Promise.all(range(MAX_MEMBERS_PER_WORKSPACE - 1).map(addViewer));

    await expect(redeemAs(guest, code)).rejects.toMatchObject({ code: 'member_limit' });
});
