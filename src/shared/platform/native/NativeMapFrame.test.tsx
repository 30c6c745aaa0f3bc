import {fireEvent, render, screen} from '@testing-library/react-native';
import {createRef} from 'react';
import {Platform} from 'react-native';
import {NativeMapFrame} from './NativeMapFrame';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  MainBundlePath: '/Bundle Directory/Gilog.app',
}));
jest.mock('react-native-webview', () => ({WebView: 'WebView'}));

async function renderWebView(onMessage = jest.fn()) {
  await render(
    <NativeMapFrame ref={createRef()} title="Map" onMessage={onMessage} />,
  );
  return screen.getByLabelText('Map');
}

describe.each([
  ['android', 'file:///android_asset/map/', 'renderProcessGone'],
  [
    'ios',
    'file:///Bundle%20Directory/Gilog.app/map/',
    'contentProcessDidTerminate',
  ],
])('NativeMapFrame on %s', (platform, directoryUrl, crashEventName) => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', platform);
  });

  it('loads the bundled page with access to its directory', async () => {
    const webView = await renderWebView();

    expect(webView.props).toMatchObject({
      source: {uri: `${directoryUrl}index.html`},
      allowFileAccess: true,
      allowFileAccessFromFileURLs: true,
      allowingReadAccessToURL: directoryUrl,
    });
  });

  it.each([
    [`${directoryUrl}index.html`, true],
    ['https://example.com/', false],
    ['file:///data/other.html', false],
  ])('answers a navigation to %s with %s', async (url, isAllowed) => {
    const webView = await renderWebView();

    expect(webView.props.onShouldStartLoadWithRequest({url})).toBe(isAllowed);
  });

  it("passes the page's message to onMessage", async () => {
    const onMessage = jest.fn();
    const webView = await renderWebView(onMessage);

    await fireEvent(webView, 'message', {
      nativeEvent: {data: '{"type":"ready"}'},
    });

    expect(onMessage).toHaveBeenCalledWith('{"type":"ready"}');
  });

  it('mounts a new WebView after its process has ended', async () => {
    const webView = await renderWebView();

    await fireEvent(webView, crashEventName);

    expect(webView).not.toBeOnTheScreen();
    expect(screen.getByLabelText('Map')).toBeOnTheScreen();
  });
});
