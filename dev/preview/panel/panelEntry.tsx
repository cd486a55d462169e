import { createRoot } from 'react-dom/client';
import { DEVELOPMENT_BUNDLE_PATH } from '../bundlePaths';
import { Panel } from './Panel';

/** Uses Metro's hot-update socket, which only the development server has. */
function reloadOnSourceChange(phoneWindow: Window): void {
  const socket = new WebSocket(`ws://${window.location.host}/hot`);
  socket.addEventListener('open', () => {
    const entryPoints = [`${window.location.origin}${DEVELOPMENT_BUNDLE_PATH}`];
    socket.send(JSON.stringify({ type: 'register-entrypoints', entryPoints }));
  });
  socket.addEventListener('message', event => {
    const { type, body } = JSON.parse(event.data);
    if (type === 'update' && !body.isInitialUpdate && body.modified.length > 0) {
      phoneWindow.location.reload();
    }
  });
}

const phoneFrame = document.getElementById('phone') as HTMLIFrameElement;
const phoneFrameWindow = phoneFrame.contentWindow as Window;

reloadOnSourceChange(phoneFrameWindow);
createRoot(document.getElementById('panel') as HTMLElement).render(<Panel phoneWindow={phoneFrameWindow} />);
