import { useServices } from '../../context/ServicesContext.js';
import { Sheet } from './Sheet.js';

/** A page of the payment provider. It closes by itself on reaching `returnUrl`. */
export function ProviderSheet({ title, url, returnUrl, onClose }) {
  const { WebPage } = useServices();
  return (
    <Sheet title={title} isFullHeight closesOnBackdrop={false} onClose={onClose}>
      <WebPage
        title={title}
        url={url}
        onNavigate={(nextUrl) => nextUrl.startsWith(returnUrl) && onClose()}
      />
    </Sheet>
  );
}
