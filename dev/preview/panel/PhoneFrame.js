import { useWindowDimensions } from 'react-native';

// The 390 x 844 display plus the bezel, as in page.css.
const FRAME_WIDTH = 414;
const FRAME_HEIGHT = 868;
const PAGE_PADDING = 20;

function getScreenUrl() {
  const url = new URL(window.location.href);
  url.searchParams.set('frame', 'screen');
  return url.href;
}

/** An iframe gives the app a phone-sized window, with coordinates unaffected by the scale. */
export function PhoneFrame({ isRinging }) {
  const { width, height } = useWindowDimensions();
  const scale = Math.min(
    1,
    (width - 2 * PAGE_PADDING) / FRAME_WIDTH,
    (height - 2 * PAGE_PADDING) / FRAME_HEIGHT,
  );
  const scaleStyle = { transform: `scale(${scale})` };
  const boundsStyle = {
    width: FRAME_WIDTH * scale,
    height: FRAME_HEIGHT * scale,
  };

  return (
    <div className="phone-bounds" style={boundsStyle}>
      <div className="phone" data-ringing={isRinging} style={scaleStyle}>
        <iframe title="Pagebell" src={getScreenUrl()} />
      </div>
    </div>
  );
}
