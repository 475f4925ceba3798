#panel,
#panel button {
  color: #0f172a;
  font:
    14px/1.35 Figtree_500Medium,
    system-ui;
}
#panel strong,
#panel h2 {
  font-family: Figtree_700Bold, system-ui;
  font-weight: normal;
}
#panel h2 {
  margin: 0 0 6px;
  color: #5f6f86;
  font-size: 11px;
  letter-spacing: 0.12em;
  text-transform: uppercase;
}
#panel small {
  display: block;
  color: #475569;
  font-size: 12px;
}
#panel p {
  margin: 8px 0 0;
  overflow-wrap: anywhere;
}
#panel button,
#panel label {
  cursor: pointer;
}
#panel .toggle {
  display: block;
  width: 100%;
  height: var(--strip-height);
  border: 0;
  background: #0e1d3b;
  color: #e8b75e;
  font-size: 12px;
}
#panel .sections {
  display: none;
  flex-direction: column;
  gap: 10px;
  box-sizing: border-box;
  height: calc(100dvh - var(--strip-height));
  padding: 12px;
  overflow: auto;
  background: #dde2ee;
}
#panel .toggle[aria-expanded='true'] + .sections {
  display: flex;
}
#panel section {
  padding: 14px;
  border-radius: 18px;
  background: #fff;
}
#panel .inbox {
  flex: 1;
  min-height: 110px;
  overflow: auto;
}
#panel .login {
  width: 100%;
  padding: 5px 8px;
  border: 0;
  border-radius: 10px;
  background: none;
  text-align: left;
}
#panel .login:hover,
#panel .action:hover {
  background: #ebf2ff;
}
#panel label {
  display: flex;
  justify-content: space-between;
  padding: 5px 0;
}
#panel input {
  width: 34px;
  height: 20px;
  margin: 0;
  border-radius: 10px;
  appearance: none;
  background: radial-gradient(circle, #fff 7px, transparent 8px) left / 20px no-repeat #8693a8;
}
#panel input:checked {
  background-color: #1a56db;
  background-position: right;
}
#panel .actions {
  display: flex;
  gap: 8px;
  margin-top: 8px;
}
#panel .action {
  flex: 1;
  padding: 9px 4px;
  border: 1px solid #d1d9e6;
  border-radius: 12px;
  background: #fff;
  color: #1e3a6e;
}

@media (min-width: 800px) {
  #panel .toggle {
    display: none;
  }
  #panel .sections {
    display: flex;
    height: 100%;
    padding: 0;
    background: none;
  }
}
