.preview {
  box-sizing: border-box;
  width: 100%;
  height: 100%;
  padding: 32px max(16px, 50% - 450px);
  overflow-y: auto;
}
.preview :is(h1, h2, b, button) {
  font-family: Inter-SemiBold, sans-serif;
  font-weight: normal;
}
.preview h1 {
  margin: 0;
  font-size: 30px;
  line-height: 36px;
  letter-spacing: -0.8px;
}
.preview h2 {
  font-size: 17px;
}
.preview p a {
  color: #075752;
}
.controls {
  display: flex;
  flex-wrap: wrap;
  gap: 8px 16px;
}
.controls label {
  display: flex;
  align-items: center;
  gap: 8px;
}
.controls :is(select, button) {
  height: 44px;
  padding: 0 16px;
  border: 0;
  border-radius: 14px;
  background: #fff;
  color: inherit;
  font:
    14px Inter-SemiBold,
    sans-serif;
  cursor: pointer;
}
.answer {
  max-width: 560px;
  padding: 16px 20px;
  border-radius: 20px;
  background: #fff;
  font-size: 17px;
  line-height: 24px;
}
.gallery {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  align-items: end;
  gap: 28px 20px;
  margin: 28px 0;
}
.gallery figure {
  max-width: 100%;
  margin: 0;
}
.gallery figcaption {
  margin-top: 8px;
  color: #435365;
  font-size: 12px;
  text-align: center;
}
