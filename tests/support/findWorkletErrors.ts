import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { parseSync, transformSync, traverse } from '@babel/core';
import { memoize, partition } from 'es-toolkit';

const METRO_CALLER = { name: 'metro', platform: 'ios', supportsStaticESM: true };
const UI_THREAD_LIBRARIES = ['react-native-reanimated', 'react-native-worklets'];
/** The methods that a captured value keeps on the UI thread: those of a shared value, an array, a string or a number. */
const SAFE_METHOD_NAMES = new Set([
    'get',
    'set',
    'modify',
    ...[Array, String, Number].flatMap(({ prototype }) => Object.getOwnPropertyNames(prototype)),
]);

/** Compiles `source` as Metro does, and returns the Babel path of the resulting program. */
const compileSource = (source, filename) => {
    const { code } = transformSync(source, { filename, caller: METRO_CALLER, envName: 'production' });
    let program;
    traverse(parseSync(code, { configFile: false }), { Program: (programPath) => void (program = programPath) });
    return program;
};

const compileFile = memoize((fileName) => compileSource(readFileSync(fileName, 'utf8'), fileName));

/** The worklets plugin replaces a worklet with `(function nameFactory({ …captured }) { … })({ …captured })`. */
const isWorklet = (expression) =>
    expression.isCallExpression() &&
    expression.get('callee').isFunctionExpression() &&
    expression.node.callee.id?.name.endsWith('Factory');

const findProjectFile = (specifier, importerName) => {
    const stem = specifier.startsWith('.')
        ? path.resolve(path.dirname(importerName), specifier)
        : specifier.replace(/^@\//, './');
    return ['.ts', '.tsx'].map((extension) => path.resolve(stem + extension)).find(existsSync);
};

/** Follows `binding` to its declaration. Returns 'worklet', 'function', or 'unknown' for data and parameters. */
const classifyBinding = (binding, fileName) => {
    if (binding.kind === 'module') {
        const specifier = binding.path.parent.source.value;
        if (UI_THREAD_LIBRARIES.includes(specifier)) return 'worklet';
        const importedFile = findProjectFile(specifier, fileName);
        const exported = importedFile && compileFile(importedFile).scope.getBinding(binding.path.node.imported?.name);
        return exported ? classifyBinding(exported, importedFile) : 'unknown';
    }
    const value = binding.path.isVariableDeclarator() ? binding.path.get('init') : binding.path;
    if (isWorklet(value)) return 'worklet';
    return value.isFunction() ? 'function' : 'unknown';
};

const isScheduledOnRN = ({ key, parent }) => key === 0 && parent.callee?.name === 'scheduleOnRN';

/** `reference` is one use, inside a worklet, of a captured variable of the given `kind`. */
const findReferenceError = (reference, kind) => {
    const { name } = reference.node;
    if (kind === 'worklet' || isScheduledOnRN(reference)) return [];
    if (reference.key === 'callee' || kind === 'function') return `${name} is not a worklet`;

    const member = reference.find(({ key }) => key !== 'object');
    const methodName = member.node.property?.name;
    return member.key === 'callee' && !SAFE_METHOD_NAMES.has(methodName) ? `${member} is not a worklet` : [];
};

const findCaptureErrors = (worklet, fileName) =>
    worklet.node.arguments[0].properties.flatMap(({ key: { name } }) => {
        const binding = worklet.scope.getBinding(name);
        if (binding === undefined) return `${name} is not defined on the UI thread`;
        // The closure is copied when the worklet is created, not when it is called.
        const isInSameFunction = binding.scope.getFunctionParent() === worklet.scope.getFunctionParent();
        if (isInSameFunction && binding.kind !== 'module' && binding.path.node.start > worklet.node.start) {
            return `${name} is captured before its declaration`;
        }

        const factory = worklet.get('callee');
        const kind = classifyBinding(binding, fileName);
        return factory.scope
            .getBinding(name)
            .referencePaths.filter((reference) => reference.getFunctionParent() !== factory)
            .flatMap((reference) => findReferenceError(reference, kind));
    });

/** `call` is `Gesture.Name()`. Lists the callbacks of its method chain, each with the worklet that it is, if any. */
const listGestureCallbacks = (call) => {
    const chain = [];
    for (let link = call; link.key === 'object'; link = link.parentPath.parentPath) {
        chain.push({ methodName: link.parent.property.name, argument: link.parentPath.parentPath.get('arguments.0') });
    }
    const isOnUiThread = !chain.some(({ methodName }) => methodName === 'runOnJS');
    return chain
        .filter(({ methodName }) => /^on[A-Z]/.test(methodName))
        .map(({ methodName, argument }) => {
            const value = argument.resolve();
            return { methodName, isOnUiThread, worklet: isWorklet(value) ? value : null };
        });
};

/**
 * Describes the code in `source` that works in a browser and in Jest, where everything shares one thread, but fails
 * on a device's UI thread. `fileName` locates its imports, and must exist because the worklets plugin reads it.
 */
export const findWorkletErrors = (source, fileName) => {
    const worklets = [];
    const callbacks = [];
    compileSource(source, path.resolve(fileName)).traverse({
        CallExpression: (call) => {
            if (isWorklet(call)) worklets.push(call);
            if (call.node.callee.object?.name === 'Gesture') callbacks.push(...listGestureCallbacks(call));
        },
    });

    // The plugin also converts the callbacks of a `runOnJS` gesture, which never reach the UI thread.
    const [uiCallbacks, jsCallbacks] = partition(callbacks, ({ isOnUiThread }) => isOnUiThread);
    return [
        ...worklets
            .filter(({ node }) => !jsCallbacks.some(({ worklet }) => worklet?.node === node))
            .flatMap((worklet) => findCaptureErrors(worklet, fileName)),
        ...uiCallbacks
            .filter(({ worklet }) => worklet === null)
            .map(({ methodName }) => `the ${methodName} callback is not a worklet`),
    ];
};
