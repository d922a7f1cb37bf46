#menu {
  min-height: 80vh;
  padding: 0 16px 160px;
}
#menu section {
  padding-top: 24px;
  scroll-margin-top: 116px;
}
#menu section h2 {
  font-size: 1.375rem;
}
#menu ul {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(280px, 1fr));
  column-gap: 32px;
}
#menu li {
  position: relative;
  display: grid;
  grid-template: auto auto 1fr / 1fr auto;
  gap: 2px 16px;
  padding: 16px 0;
  border-bottom: var(--border);
}
#menu li > * {
  grid-column: 1;
}
#menu li > img {
  grid-area: 1 / 2 / 4;
  width: 104px;
  height: 104px;
}
#menu li > .add {
  z-index: 1;
  grid-area: 1 / 2 / 4;
  place-self: center;
  min-width: 88px;
  margin: 0 8px;
}
#menu img ~ .add {
  align-self: start;
  margin-top: 80px;
}
.add[data-count]::after {
  content: attr(data-count);
}
.add[data-count]::after,
#cart-count {
  min-width: 1.5em;
  padding: 0 6px;
  border-radius: 1em;
  background: #fff;
  color: var(--primary);
  box-sizing: border-box;
}
h3 button {
  text-align: left;
}
/* Extends the name's button over the whole row. */
h3 button::after {
  content: "";
  position: absolute;
  inset: 0;
}
.price {
  display: flex;
  align-items: center;
  align-self: start;
  gap: 8px;
  margin: 4px 0;
}
.price i {
  display: grid;
  place-items: center;
  width: 16px;
  height: 16px;
  border: 1.5px solid;
  border-radius: 3px;
}
.price i::after {
  content: "";
  width: 8px;
  height: 8px;
  background: currentColor;
  clip-path: var(--shape);
}
.veg {
  --shape: circle();
  color: #15803d;
}
.nonVeg {
  --shape: polygon(50% 0, 100% 100%, 0 100%);
  color: #b91c1c;
}
.egg {
  --shape: ellipse(36% 50%);
  color: #c2410c;
}
#menu .footnote {
  padding: 24px 0;
  text-align: center;
}
.toolbar {
  position: sticky;
  top: 0;
  z-index: 2;
  border-bottom: var(--border);
  background: #fff;
}
.filters,
nav {
  display: flex;
  gap: 8px;
  padding: 8px 16px;
}
.filters {
  padding-bottom: 0;
}
nav,
.promos {
  overflow-x: auto;
  scrollbar-width: none;
}
.toolbar .chip,
.masthead .chip {
  flex: none;
}
