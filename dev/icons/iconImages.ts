interface IconImage {
  /** The output file, relative to the repository root. */
  path: string;
  /** The image's width and height in pixels. */
  size: number;
  /** CSS applied to a page that holds icon.svg at the image's size. */
  css: string;
  /** Omits the alpha channel, which the App Store rejects in an app icon. */
  isOpaque?: boolean;
}

const ANDROID_RESOURCES = 'android/app/src/main/res';
const ANDROID_DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const IOS_ASSETS = 'ios/Tideline/Images.xcassets';
const MARK_POINTS = 96;

const ROUNDED_SQUARE = 'svg { clip-path: inset(0 round 22.5%) }';
/** Android shows the central 72 dp of an adaptive icon's 108 dp. */
const WITH_BLEED = 'svg { scale: calc(72 / 108) }';

const ANDROID_IMAGES = [
  { name: 'ic_launcher', dp: 48, css: `${ROUNDED_SQUARE} svg { scale: calc(44 / 48) }` },
  { name: 'ic_launcher_background', dp: 108, css: `${WITH_BLEED} #foreground { display: none }` },
  { name: 'ic_launcher_foreground', dp: 108, css: `${WITH_BLEED} #background { display: none }` },
  {
    name: 'ic_launcher_monochrome',
    dp: 108,
    css: `${WITH_BLEED} #background, #marker-tint { display: none }`,
  },
];

export const ICON_IMAGES: IconImage[] = [
  { path: 'src/assets/mark.png', size: MARK_POINTS * 3, css: ROUNDED_SQUARE },
  { path: `${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`, size: 1024, css: '', isOpaque: true },
  ...[2, 3].map((scale) => ({
    path: `${IOS_ASSETS}/LaunchMark.imageset/LaunchMark@${scale}x.png`,
    size: MARK_POINTS * scale,
    css: ROUNDED_SQUARE,
  })),
  ...Object.entries(ANDROID_DENSITIES).flatMap(([density, scale]) => [
    {
      path: `${ANDROID_RESOURCES}/drawable-${density}/launch_mark.png`,
      size: MARK_POINTS * scale,
      css: ROUNDED_SQUARE,
    },
    ...ANDROID_IMAGES.map(({ name, dp, css }) => ({
      path: `${ANDROID_RESOURCES}/mipmap-${density}/${name}.png`,
      size: dp * scale,
      css,
    })),
  ]),
];
