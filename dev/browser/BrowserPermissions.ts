import type {PermissionStatus} from '../../src/services/AppServices';
import {FakePermissions, type PermissionName} from '../fakes/FakePermissions';
import {showSystemDialog} from './showSystemDialog';

const STORAGE_KEY = 'permissions';

/** Keeps permission statuses across a reload, as a phone does. */
export class BrowserPermissions extends FakePermissions {
  constructor() {
    super();
    Object.assign(this.statuses, JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}'));
  }

  setStatus(name: PermissionName, status: PermissionStatus): void {
    super.setStatus(name, status);
    localStorage.setItem(STORAGE_KEY, JSON.stringify(this.statuses));
    // On a phone, the app returns to the foreground after a permission changes.
    document.dispatchEvent(new Event('visibilitychange'));
  }

  async openSettings(): Promise<void> {
    const choice = await showSystemDialog('System settings', ['Allow all permissions', 'Cancel']);
    if (choice === 'Allow all permissions') {
      Object.keys(this.statuses).forEach(name => this.setStatus(name as PermissionName, 'granted'));
    }
  }
}
