export const selectList = (state, list) => state.lists.entries[list];

export const selectEntry = (state, list, siteId) => state.lists.entries[list][siteId];

export const selectIsListed = (state, list, siteId) => siteId in state.lists.entries[list];

export const selectListsStatus = (state) => state.lists.status;
