const IMAGE = {
    storageKey: 'master.jpg',
    previewKey: 'preview.jpg',
    thumbnailKey: 'thumbnail.jpg',
    placeholderHash: '',
    width: 1200,
    height: 900,
    byteSize: 1,
};

export const buildColorItem = (id, fields = {}) => ({ id, type: 'color', ref: '#A8552F', label: '', ...fields });

export const buildImageItem = (id, fields = {}) => ({
    id,
    type: 'image',
    ref: null,
    label: '',
    image: IMAGE,
    palette: [],
    columnSpan: 1,
    rowSpan: 1,
    ...fields,
});

export const buildSlide = (id, fields = {}) => ({ id, layout: 'grid', title: '', caption: '', itemIds: [], ...fields });

export const getIds = (entries) => entries.map(({ id }) => id);
