import { getSignInRedirectUrl, isSignInRedirect } from './signIn';

test('recognizes the redirect with its parameters', () => {
    expect(isSignInRedirect(`${getSignInRedirectUrl('app.lintel')}?state=1&code=2`)).toBe(true);
});

test('leaves other links alone', () => {
    expect(isSignInRedirect('lintel://projects/oauthredirect')).toBe(false);
});
