// The common values of `expected`. `status` is what a permitted caller receives.

export function allowEveryone(status = 200) {
  return { guest: status, user: status, otherUser: status, owner: status, admin: status };
}

export function allowSignedIn(status = 200) {
  return { guest: 401, user: status, otherUser: status, owner: status, admin: status };
}

export function allowOwner(status = 200) {
  return { guest: 401, user: 403, otherUser: 403, owner: status, admin: 403 };
}

export function allowAdmin(status = 200) {
  return { guest: 401, user: 403, otherUser: 403, owner: 403, admin: status };
}
