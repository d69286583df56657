import { useImperativeHandle } from 'react';
import { View } from 'react-native';

/** Loads no page. A test plays the page's part by firing `message` and `error` events. */
const TestWebView = ({ ref, ...props }) => {
    useImperativeHandle(ref, () => ({ injectJavaScript: () => {} }), []);
    return <View testID="web-view" {...props} />;
};

export default TestWebView;
