/** The Fluent Emoji that the app bundles. Run `npm run assets` after changing this list. */
export const ILLUSTRATION_NAMES = `
  airplane airplane-arrival airplane-departure alarm-clock ambulance automobile bank
  beach-with-umbrella bed bell bellhop-bell bookmark books briefcase bust-in-silhouette
  busts-in-silhouette calendar camera camera-with-flash canoe check-mark-button classical-building
  clinking-beer-mugs clipboard closed-mailbox-with-raised-flag cloud cloud-with-lightning-and-rain
  cloud-with-rain cloud-with-snow compass convenience-store cooking couch-and-lamp credit-card
  crescent-moon currency-exchange dollar-banknote electric-plug envelope fire fire-engine fog
  folded-hands fork-and-knife-with-plate framed-picture globe-showing-asia-australia handshake
  headphone hospital hot-beverage hotel house-with-garden identification-card key light-bulb link
  locked locked-with-key luggage magnifying-glass-tilted-left megaphone memo mobile-phone money-bag
  motor-scooter outbox-tray package party-popper passport-control person-getting-massage pill
  police-car police-car-light pot-of-food puzzle-piece receipt red-heart round-pushpin
  satellite-antenna scissors seedling shield shopping-bags shopping-cart sparkles speaking-head
  speech-balloon spiral-calendar sports-medal star steaming-bowl sun sun-behind-cloud
  sun-behind-rain-cloud sun-behind-small-cloud takeout-box taxi telephone-receiver thinking-face
  triangular-flag trophy umbrella-with-rain-drops warning wastebasket waving-hand world-map wrench
`
  .trim()
  .split(/\s+/);
