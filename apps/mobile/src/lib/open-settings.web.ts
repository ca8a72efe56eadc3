import { showToast } from '@/components/ui/toast';

/** A page cannot open the browser's settings, so it says where they are. */
export function openSettings(): void {
  showToast('Press the icon at the left of the address bar, and allow it there.');
}
