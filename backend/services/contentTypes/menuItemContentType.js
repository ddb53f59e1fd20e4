import { findMenuItem } from '../../models/menuItemModel.js';
import businessContentType from './businessContentType.js';

/** Owns a dish's photo, which is as visible as its store. */
export default {
  name: 'menuItem',

  async findVisibleContent(database, { id, viewerId }) {
    const menuItem = await findMenuItem(database, id);
    return (
      menuItem &&
      businessContentType.findVisibleContent(database, { id: menuItem.businessId, viewerId })
    );
  },
};
