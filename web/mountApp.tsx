import {App} from '@/app/App';
import type {AppRuntime} from '@/app/createAppRuntime';
import {webComponents} from '@/shared/platform/web/webComponents';
import {createRoot} from 'react-dom/client';
import '../global.css';
import './page.css';

export function mountApp(runtime: AppRuntime): void {
  const {i18n} = runtime.services;
  function updateDocumentLanguage(): void {
    document.documentElement.lang = i18n.language;
  }
  updateDocumentLanguage();
  i18n.on('languageChanged', updateDocumentLanguage);

  const container = document.createElement('div');
  container.id = 'root';
  document.body.append(container);
  createRoot(container).render(
    <App runtime={runtime} components={webComponents} />,
  );
}
