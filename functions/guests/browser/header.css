#header,
#orders {
  display: grid;
  gap: 12px;
  padding: 20px 16px 8px;
}
#orders {
  padding-top: 8px;
  scroll-margin-top: 8px;
}
.masthead {
  display: flex;
  align-items: center;
  gap: 12px;
}
.masthead div {
  flex: 1;
}
.masthead img {
  width: 52px;
  height: 52px;
}
details,
article {
  border: var(--border);
  border-radius: 24px;
}
details {
  font-size: 0.875rem;
}
details dl {
  padding: 4px 16px 16px;
}
summary {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 48px;
  padding: 8px 20px 8px 12px;
}
summary::-webkit-details-marker {
  display: none;
}
summary::after {
  content: "";
  flex: none;
  margin-left: auto;
  padding: 3px;
  border: solid var(--muted);
  border-width: 0 2px 2px 0;
  transform: rotate(45deg);
}
[open] summary::after {
  transform: rotate(225deg);
}
.promos {
  display: flex;
  align-items: center;
  gap: 12px;
  margin: 0 -16px;
  padding: 0 16px;
  scroll-snap-type: x mandatory;
}
.promos img {
  flex: 1 0 86%;
  max-width: 420px;
  max-height: 280px;
  aspect-ratio: auto 16 / 9;
  border-radius: 24px;
  object-fit: contain;
  scroll-snap-align: center;
}
article {
  display: grid;
  gap: 8px;
  padding: 16px;
}
article h2 {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}
