import { getCropRectangle } from './aspectRatio';

test.each([
    ['original', { left: 0, top: 0, width: 1800, height: 1200 }],
    ['1:1', { left: 300, top: 0, width: 1200, height: 1200 }],
    ['4:3', { left: 100, top: 0, width: 1600, height: 1200 }],
    ['3:4', { left: 450, top: 0, width: 900, height: 1200 }],
    ['16:9', { left: 0, top: 93, width: 1800, height: 1013 }],
])('centers the largest %s rectangle in the image', (aspect, expectedCrop) => {
    expect(getCropRectangle({ width: 1800, height: 1200 }, aspect)).toEqual(expectedCrop);
});
