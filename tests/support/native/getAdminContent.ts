/** The routes whose `content` in `ROUTE_VISITS` is a refusal, with what an admin on a tablet gets instead. */
const EDITOR_CONTENTS = {
    'projects/[projectId]/new-sofa': 'Parts',
    'projects/[projectId]/video-maker': 'More renders needed',
    'studio/[assetId]': 'What should change?',
};

/** The text or control name that shows once `visit` has loaded for an admin on `deviceClass`. */
export const getAdminContent = ({ file, content }, deviceClass) =>
    (deviceClass === 'tablet' && EDITOR_CONTENTS[file]) || content;
